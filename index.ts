import { registerRootComponent } from 'expo';
import { App } from '@/app/App';
import '@/shared/styles/global.css';

registerRootComponent(App);
