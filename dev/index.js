import { registerRootComponent } from 'expo';
import { lazy } from 'react';
import { restoreFiles } from './fakes/fileSystem';

const PreviewApp = lazy(async () => {
  await restoreFiles();
  return require('./PreviewApp');
});

registerRootComponent(PreviewApp);
