export {linking, upgrading} from './accountTours';
export {deletedContent} from './deletedContentTour';
export {failedLoads, staleContent} from './errorTours';
export {firstLaunch, searching} from './newcomerTours';
export {trouble, watching} from './regularTours';
export {settings} from './settingsTour';
