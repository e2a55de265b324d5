import type {Category, ConditionDraft, Item, ItemCondition, Match} from '@hayamimi/core';
import type {NavigatorScreenParams} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';

export type WatchSection = 'new' | 'conditions';

export type TabParams = {
  Search: undefined;
  Watch: {section: WatchSection} | undefined;
  Settings: undefined;
};

/** Which sales a price analysis counts. */
export interface PriceScope {
  keyword: string;
  excludeWords?: string[];
  conditions?: ItemCondition[];
  category?: Category | null;
}

export type StackParams = {
  Welcome: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  ConditionItems: {conditionId: string; section?: 'matches' | 'onSale'};
  ConditionEditor: {conditionId?: string; prefill?: Partial<ConditionDraft>} | undefined;
  /** An alert gives only the id. A list also gives what it knows, which shows at once. */
  ItemDetail: {itemId: string; item?: Item; match?: Match; scope?: PriceScope};
  Favourites: undefined;
  PriceAnalysis: PriceScope & {item?: Item};
  Paywall: {then?: StackParams['PriceAnalysis']} | undefined;
  ConsoleCode: undefined;
  Support: undefined;
  SignIn: undefined;
  DeleteAccount: undefined;
  Legal: {page: 'terms' | 'privacy'};
};

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParams {}
  }
}
