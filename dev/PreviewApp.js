import App from '../App';
import { mountControlPanel } from './controlPanel';
import { previewServices } from './previewServices';

mountControlPanel();

const PreviewApp = () => <App services={previewServices} />;

export default PreviewApp;
