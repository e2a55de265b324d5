export {linking, upgrading} from './accountTours';
export {firstLaunch, searching} from './newcomerTours';
export {trouble, watching} from './regularTours';
export {settings} from './settingsTour';
