import type { NavigatorScreenParams } from '@react-navigation/native';
import { ACCOUNT_ROUTES, type AccountParams } from '../screens/account/routes';
import { CATALOGUE_ROUTES, type CatalogueParams } from '../screens/catalogue/routes';
import { DATA_OUT_ROUTES, type DataOutParams } from '../screens/data-out/routes';
import { FORM_EDITOR_ROUTES, type FormEditorParams } from '../screens/form-editor/routes';
import { HOME_ROUTES, type HomeParams } from '../screens/home/routes';
import { MEMBERS_ROUTES, type MembersParams } from '../screens/members/routes';
import { MY_RECORDS_ROUTES, type MyRecordsParams } from '../screens/my-records/routes';
import { NEW_RECORD_ROUTES, type NewRecordParams } from '../screens/new-record/routes';
import { REVIEW_ROUTES, type ReviewParams } from '../screens/review/routes';
import { SUMMARY_ROUTES, type SummaryParams } from '../screens/summary/routes';
import type { RouteDefinition } from './route-definition';

export type TabParams = {
  Home: undefined;
  MyRecords: undefined;
  SyncStatus: undefined;
  Settings: undefined;
};

type StackParams = { Tabs: NavigatorScreenParams<TabParams> | undefined } & AccountParams &
  CatalogueParams &
  DataOutParams &
  FormEditorParams &
  HomeParams &
  MembersParams &
  MyRecordsParams &
  NewRecordParams &
  ReviewParams &
  SummaryParams;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParams {}
  }
}

/** Every screen of the stack but the tabs. The first that a user may open is their first screen. */
export const STACK_ROUTES: Record<string, RouteDefinition> = {
  ...ACCOUNT_ROUTES,
  ...CATALOGUE_ROUTES,
  ...DATA_OUT_ROUTES,
  ...FORM_EDITOR_ROUTES,
  ...HOME_ROUTES,
  ...MEMBERS_ROUTES,
  ...MY_RECORDS_ROUTES,
  ...NEW_RECORD_ROUTES,
  ...REVIEW_ROUTES,
  ...SUMMARY_ROUTES,
};
