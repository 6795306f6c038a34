import { PORTFOLIO_LIMITS } from '../../constants/portfolio';
import { limitLength, MAX_NAME_LENGTH, requireText } from '../../tools/formRules';
import FormTextField from '../Common/FormTextField';
import Section from '../Common/Section';

const IntroductionFields = () => (
  <Section overline="Introduction">
    <FormTextField
      multiline
      name="headline"
      label="Headline"
      submitBehavior="blurAndSubmit"
      rules={requireText('Write a headline.', PORTFOLIO_LIMITS.headlineLength)}
    />
    <FormTextField
      name="serviceArea"
      label="Where you work"
      hint="Your city or region helps people find you in search."
      autoCapitalize="words"
      rules={limitLength(MAX_NAME_LENGTH)}
    />
    <FormTextField
      multiline
      name="about"
      label="About"
      placeholder="Who you are, and what makes your booth different"
      rules={limitLength(PORTFOLIO_LIMITS.aboutLength)}
    />
  </Section>
);

export default IntroductionFields;
