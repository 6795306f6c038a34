import { createContext, useContext, useEffect, useId } from 'react';
import Toast from './Toast';

export const ToastContext = createContext(null);

/**
 * Shows the toast inside a Modal, which is a native window above the app's root view. Only the
 * outlet that mounted last shows it.
 */
const ToastOutlet = () => {
  const outletId = useId();
  const { toast, activeOutletId, registerOutlet } = useContext(ToastContext);
  useEffect(() => registerOutlet(outletId), [registerOutlet, outletId]);
  return toast && outletId === activeOutletId && <Toast {...toast} />;
};

export default ToastOutlet;
