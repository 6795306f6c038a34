import App from '../App';
import ContactSheet from './ContactSheet';
import { mountControlPanel } from './controlPanel';
import { previewServices } from './previewServices';

mountControlPanel();

const PreviewApp = () =>
  new URLSearchParams(location.search).has('contact-sheet') ? (
    <ContactSheet />
  ) : (
    <App services={previewServices} />
  );

export default PreviewApp;
