import Devices from '../Devices';
import Settings from '../Settings';
import BusinessProfile from '../Settings/BusinessProfile';
import ChangePassword from '../Settings/ChangePassword';
import DeleteAccount from '../Settings/DeleteAccount';
import Storage from '../Storage';
import Sync from '../Sync';
import Team from '../Team';
import TextsToSend from '../TextsToSend';

export const ACCOUNT_SCREENS = {
  BusinessProfile,
  ChangePassword,
  DeleteAccount,
  Devices,
  Settings,
  Storage,
  Sync,
  Team,
  TextsToSend,
};
