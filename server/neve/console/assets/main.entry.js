import { initDialogs } from './dialogs';
import { initForms } from './forms';
import { initLiveRegions } from './liveRegions';
import { initPresence } from './presence';
import { initRoses } from './rose';
import './styles/base.css';
import './styles/layout.css';
import './styles/components.css';
import './styles/buttons.css';
import './styles/lists.css';
import './styles/hazard.css';
import './styles/forms.css';
import './styles/rose.css';

initDialogs();
initForms();
initLiveRegions();
initPresence();
initRoses();

document.querySelector('.menu-button')?.addEventListener('click', ({ currentTarget }) => {
  currentTarget.ariaExpanded = String(currentTarget.ariaExpanded !== 'true');
});
document.querySelector('[data-go-back]')?.addEventListener('click', () => history.back());
