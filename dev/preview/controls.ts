import {createDevControls} from '../device/devControls';

export const devUrl = `${window.location.origin}/dev`;

export const controls = createDevControls(devUrl);
