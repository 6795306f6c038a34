const TextsToSendBanner = () => null;

export default TextsToSendBanner;
