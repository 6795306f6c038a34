import { useState } from 'react';
import { requireText } from '../../tools/formRules';
import Button from '../Common/Button';
import EmailField from '../Common/EmailField';
import FormSheet from '../Common/FormSheet';
import FormTextField from '../Common/FormTextField';
import { useSendInvitation } from './useSendInvitation';

const InviteButton = ({ variant, onInvited }) => {
  const sendInvitation = useSendInvitation();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <Button
        variant={variant}
        icon="person-add-outline"
        title="Invite an operator"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <FormSheet
          title="Invite an operator"
          defaultValues={{ name: '', email: '' }}
          submitTitle="Send invitation"
          onSubmit={async (invitation) => onInvited(await sendInvitation(invitation))}
          onClose={() => setIsOpen(false)}
        >
          <FormTextField
            name="name"
            label="Name"
            rules={requireText('Enter their name.')}
            autoCapitalize="words"
          />
          <EmailField hint="They get a link to choose a password. It lasts 7 days." />
        </FormSheet>
      )}
    </>
  );
};

export default InviteButton;
