import { DeleteAccountScreen } from '../screens/account/DeleteAccountScreen';
import { InboxScreen } from '../screens/account/InboxScreen';
import { CodeScreen } from '../screens/auth/CodeScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { RequestScreen } from '../screens/blood/RequestScreen';
import { CaseScreen } from '../screens/cases/CaseScreen';
import { DeliveriesScreen } from '../screens/cases/DeliveriesScreen';
import { PosterScreen } from '../screens/cases/PosterScreen';
import { CashRequestScreen } from '../screens/donations/CashRequestScreen';
import { DonationScreen } from '../screens/donations/DonationScreen';
import { GiftScreen } from '../screens/donations/GiftScreen';
import { ReceiptScreen } from '../screens/donations/ReceiptScreen';
import { VolunteeringScreen } from '../screens/donations/VolunteeringScreen';
import {
  PatientsScreen,
  RequestVolunteersScreen,
} from '../screens/manage/blood/PatientsScreen';
import { RequestFormScreen } from '../screens/manage/blood/RequestFormScreen';
import { RequestQueueScreen } from '../screens/manage/blood/RequestQueueScreen';
import { TeamVolunteerScreen } from '../screens/manage/blood/TeamVolunteerScreen';
import { CaseFormScreen } from '../screens/manage/cases/CaseFormScreen';
import { CaseQueueScreen } from '../screens/manage/cases/CaseQueueScreen';
import { CaseReportsScreen } from '../screens/manage/cases/CaseReportsScreen';
import { CustodyScreen } from '../screens/manage/money/CustodyScreen';
import { DeliveryFormScreen } from '../screens/manage/money/DeliveryFormScreen';
import {
  AllDonationsScreen,
  PickUpsScreen,
} from '../screens/manage/money/DonationQueues';
import { TeamDonationScreen } from '../screens/manage/money/TeamDonationScreen';
import { MyItemsScreen } from '../screens/manage/MyItemsScreen';
import { ChoosePosterScreen } from '../screens/manage/posters/ChoosePosterScreen';
import { PosterFormScreen } from '../screens/manage/posters/PosterFormScreen';
import { PosterQueueScreen } from '../screens/manage/posters/PosterQueueScreen';
import { ActionLogScreen } from '../screens/manage/records/ActionLogScreen';
import { OverviewScreen } from '../screens/manage/records/OverviewScreen';

export const signInScreens = { SignIn: SignInScreen, Code: CodeScreen };

/** Forms and payments, which have the whole screen: the tab bar hides under them. */
export const flowScreens = {
  CashRequest: CashRequestScreen,
  Gift: GiftScreen,
  PosterForm: PosterFormScreen,
  CaseForm: CaseFormScreen,
  RequestForm: RequestFormScreen,
  DeliveryForm: DeliveryFormScreen,
  DeleteAccount: DeleteAccountScreen,
};

/** What any tab can lead to, through a link or the inbox. */
export const sharedScreens = {
  ...flowScreens,
  Inbox: InboxScreen,
  Case: CaseScreen,
  Poster: PosterScreen,
  Deliveries: DeliveriesScreen,
  Request: RequestScreen,
  Donation: DonationScreen,
  Receipt: ReceiptScreen,
  Volunteering: VolunteeringScreen,
  AllDonations: AllDonationsScreen,
  TeamDonation: TeamDonationScreen,
  RequestVolunteers: RequestVolunteersScreen,
  TeamVolunteer: TeamVolunteerScreen,
  Custody: CustodyScreen,
};

export const manageScreens = {
  MyItems: MyItemsScreen,
  PosterQueue: PosterQueueScreen,
  ChoosePoster: ChoosePosterScreen,
  CaseQueue: CaseQueueScreen,
  CaseReports: CaseReportsScreen,
  RequestQueue: RequestQueueScreen,
  Patients: PatientsScreen,
  PickUps: PickUpsScreen,
  Overview: OverviewScreen,
  ActionLog: ActionLogScreen,
};
