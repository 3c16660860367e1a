module.exports = {
  dependencies: {
    // On Android it is Google Maps, which needs an API key and Play services.
    'react-native-maps': { platforms: { android: null } },
  },
};
