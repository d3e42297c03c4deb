import '../../web/configureZod';
import { renderApp } from '../../web/renderApp';
import { createWebServices } from '../../web/webServices';
import { addStandIns } from '../app/standIns';

renderApp(
  addStandIns(
    createWebServices(),
    new URLSearchParams(window.location.search).get('fixtures'),
  ),
);
