import { useAction } from '../../../tools/contexts/FeedbackContext';
import { useServices } from '../../../tools/contexts/ServicesContext';
import AppText from '../../Common/AppText';
import Button from '../../Common/Button';
import Card from '../../Common/Card';
import Grid from '../../Common/Grid';
import { useProposalEmail } from './useProposalEmail';

const describeFailure = ({ emailError, clientEmail }) =>
  emailError === 'recipient_refused'
    ? `The mail service refused ${clientEmail}. Share the link instead, or duplicate the proposal to correct the address.`
    : `The mail service didn’t answer, so nothing reached ${clientEmail}.`;

const EmailFailure = ({ proposal }) => {
  const { shareSheet } = useServices();
  const [sendEmail, isSending] = useProposalEmail(proposal);
  const [shareLink] = useAction(() => shareSheet.shareLink(proposal.pageUrl));

  return (
    <Card>
      <AppText role="alert" variant="heading" tone="danger">
        Email not delivered
      </AppText>
      <AppText tone="textSecondary">{describeFailure(proposal)}</AppText>
      <Grid columnCount={2}>
        <Button variant="secondary" title="Send again" isLoading={isSending} onPress={sendEmail} />
        <Button title="Share link" onPress={shareLink} />
      </Grid>
    </Card>
  );
};

export default EmailFailure;
