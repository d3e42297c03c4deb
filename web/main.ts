import './configureZod';
import { renderApp } from './renderApp';
import { createWebServices } from './webServices';

renderApp(createWebServices());
