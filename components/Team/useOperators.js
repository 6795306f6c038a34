import { useRecords } from '../../tools/contexts/useLiveQuery';

export const OPERATOR_ROLE_DESCRIPTION =
  'Operators start the booth and handle prints at the events you assign. They never see your contacts or proposals.';

export const useOperators = () =>
  useRecords('user', { where: { role: 'operator' }, orderBy: 'name' });
