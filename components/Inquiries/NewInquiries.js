import { useNavigation } from '@react-navigation/native';
import { useRecordCount, useRecords } from '../../tools/contexts/useLiveQuery';
import { formatCount } from '../../tools/formatting';
import Section from '../Common/Section';
import InquiryCard from './InquiryCard';

const NEW_INQUIRIES = { where: { status: 'new' }, limit: 2 };

const NewInquiries = () => {
  const navigation = useNavigation();
  const { data: inquiries = [] } = useRecords('inquiry', NEW_INQUIRIES);
  const { data: inquiryCount = 0 } = useRecordCount('inquiry', NEW_INQUIRIES);

  return (
    inquiryCount > 0 && (
      <Section
        title={formatCount(inquiryCount, 'new inquiry', 'new inquiries')}
        actionTitle="See all"
        onAction={() => navigation.navigate('Inquiries')}
      >
        {inquiries.map((inquiry) => (
          <InquiryCard key={inquiry.id} inquiry={inquiry} messageLineCount={2} />
        ))}
      </Section>
    )
  );
};

export default NewInquiries;
