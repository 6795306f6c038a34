const SurveyScreen = () => null;

export default SurveyScreen;
