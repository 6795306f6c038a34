import './controlPanel.css';
import { controls } from './controls';

const MAX_OUTPUT_COUNT = 6;

const createElement = (tagName, properties, ...children) => {
  const element = Object.assign(document.createElement(tagName), properties);
  element.append(...children);
  return element;
};

const outputList = createElement('div', { id: 'preview-output' });

/** Shows what a fake device received: a printed sheet, a shared file or a text. */
export const showOutput = ({ caption, imageUri }) => {
  const images = imageUri ? [createElement('img', { src: imageUri, alt: caption })] : [];
  outputList.prepend(
    createElement('figure', {}, ...images, createElement('figcaption', {}, caption)),
  );
  outputList.children[MAX_OUTPUT_COUNT]?.remove();
};

const createSelector = ({ label, options, getValue, setValue }) => {
  const items = options.map((option) => new Option(option, option, false, option === getValue()));
  const select = createElement(
    'select',
    { name: label, onchange: () => setValue(select.value) },
    ...items,
  );
  return createElement('p', {}, label, select);
};

export const mountControlPanel = () => {
  const summary = createElement('summary', {}, 'Device');
  document.body.append(
    createElement(
      'details',
      { id: 'preview-panel' },
      summary,
      ...controls.map(createSelector),
      outputList,
    ),
  );
};
