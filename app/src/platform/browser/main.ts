import { createBrowserServices } from './browser-services';
import { renderApp } from './render-app';

renderApp(createBrowserServices());
