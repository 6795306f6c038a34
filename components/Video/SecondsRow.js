import StepperRow from '../Common/StepperRow';

const SecondsRow = (props) => <StepperRow formatValue={(seconds) => `${seconds} s`} {...props} />;

export default SecondsRow;
