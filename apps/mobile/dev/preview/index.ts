import './preview.css';
import { registerRootComponent } from 'expo';
import { PreviewApp } from './preview-app.tsx';

registerRootComponent(PreviewApp);
