import './preview.css';
import { registerRootComponent } from 'expo';
import { cancelDragClicks } from './cancel-drag-clicks.ts';
import { PreviewApp } from './preview-app.tsx';

cancelDragClicks();
registerRootComponent(PreviewApp);
