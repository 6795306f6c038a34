import AppText from '../../Common/AppText';
import Card from '../../Common/Card';
import ListCard from '../../Common/ListCard';
import Section from '../../Common/Section';
import LineItemRow from '../LineItemRow';

const TextSection = ({ title, text }) =>
  Boolean(text) && (
    <Section title={title}>
      <Card>
        <AppText selectable tone="textSecondary">
          {text}
        </AppText>
      </Card>
    </Section>
  );

const ProposalContents = ({ proposal }) => (
  <>
    <Section title="Line items">
      <ListCard>
        {proposal.items.map((item, index) => (
          <LineItemRow key={index} item={item} currency={proposal.currency} />
        ))}
      </ListCard>
    </Section>
    <TextSection title="Message" text={proposal.message} />
    <TextSection title="Terms" text={proposal.acceptedTerms ?? proposal.terms} />
  </>
);

export default ProposalContents;
