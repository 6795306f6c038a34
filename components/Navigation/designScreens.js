import DesignEditor from '../DesignEditor';
import DesignDetail from '../Designs/DesignDetail';

export const DESIGN_SCREENS = { DesignDetail, DesignEditor };
