#!/bin/sh
# An Xcode build phase: copies the version in app/package.json to the built app's Info.plist.
set -eu

version=$(plutil -extract version raw -o - "$SRCROOT/../package.json")
info_plist="$TARGET_BUILD_DIR/$INFOPLIST_PATH"
plutil -replace CFBundleShortVersionString -string "$version" "$info_plist"
plutil -replace CFBundleVersion -string "$version" "$info_plist"
