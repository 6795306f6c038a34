import { createEmitter } from '../tools/emitter';

const emitter = createEmitter();

export const controls = [];

export const subscribeToControls = emitter.subscribe;

/** Adds a selector to the control panel. The first of `options` is the default. */
export const defineControl = (label, options) => {
  const storageKey = `preview/${label}`;
  const control = {
    label,
    options,
    getValue: () => localStorage.getItem(storageKey) ?? options[0],
    setValue: (value) => {
      localStorage.setItem(storageKey, value);
      emitter.emit(control);
    },
  };
  controls.push(control);
  return control;
};
