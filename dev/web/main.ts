import '../../web/configureZod';
import { renderApp } from '../../web/renderApp';
import { createWebServices } from '../../web/webServices';
import { addStandIns } from '../app/standIns';

const query = new URLSearchParams(window.location.search);

renderApp(
  addStandIns(createWebServices(), query.get('fixtures'), query.get('billing')),
);
