import type { NativeStackScreenProps } from '@react-navigation/native-stack';

// Every parameter is a string, so that it survives in a browser's address.
export type Routes = {
  Onboarding: undefined;
  Home: undefined;
  NeedsAttention: undefined;
  Games: undefined;
  GameDetail: { gameId: string };
  GameEditor: { gameId?: string; followsGameId?: string } | undefined;
  Money: undefined;
  OtherSeasons: { season: string };
  /** `renamedFrom` is where the page goes back to if the renaming is undone. */
  Payer: { payer: string; renamedFrom?: string };
  PaidUpPayers: undefined;
  /** For a payer's games, for chosen games (ids joined by commas), or to correct a receipt. */
  RecordPayment: { payer?: string; gameIds?: string; batchId?: string };
  PaymentsReceived: undefined;
  ReceiptDetail: { batchId: string };
  Costs: undefined;
  TripEditor: { tripId?: string; gameId?: string } | undefined;
  ExpenseEditor: { expenseId?: string } | undefined;
  Performance: undefined;
  ReviewDetail: { gameId: string };
  ReviewEditor: { gameId: string };
  Crew: undefined;
  CrewDetail: { memberId: string };
  CrewEditor: { memberId?: string } | undefined;
  Import: undefined;
  Export: undefined;
  Settings: undefined;
  Paywall: { completing: string } | undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- how React Navigation learns the routes
    interface RootParamList extends Routes {}
  }
}
