import { faBan } from '@fortawesome/free-solid-svg-icons/faBan';
import { faPaw } from '@fortawesome/free-solid-svg-icons/faPaw';
import { faRoadBarrier } from '@fortawesome/free-solid-svg-icons/faRoadBarrier';

export const CLOSURE_ICONS = { wildlife: faPaw, road: faRoadBarrier, other: faBan };
