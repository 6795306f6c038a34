import confettiPop from './confettiPop';
import decoGold from './decoGold';
import eucalyptus from './eucalyptus';

export const FAMILIES = [eucalyptus, decoGold, confettiPop];
