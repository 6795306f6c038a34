import DesignEditor from '../DesignEditor';

export const DESIGN_SCREENS = { DesignEditor };
