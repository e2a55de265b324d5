import {mdiBellSleep, mdiClose} from '@mdi/js';
import markUrl from '../../../assets/mark.svg';
import {Icon} from '../Icon';
import {dismissBanner, pressBanner, useBanners} from './bannerNotifier';

/** Notifications, as a phone shows them. Each leaves when its CSS animation ends. */
export const Banners = () => {
  const {banners} = useBanners();
  return (
    <section className="banners" aria-label="System banners" aria-live="polite">
      {banners.map(banner => (
        <article key={banner.id} className="banner" onAnimationEnd={() => dismissBanner(banner.id)}>
          <button className="banner-content" onClick={() => pressBanner(banner)}>
            <img className="banner-mark" src={markUrl} alt="" />
            <span className="banner-text">
              <strong>{banner.title}</strong>
              <span>{banner.body}</span>
            </span>
            {banner.quiet && <Icon path={mdiBellSleep} label="Without sound" />}
            {banner.imageUrl && <img className="banner-photo" src={banner.imageUrl} alt="" />}
          </button>
          <button className="banner-close" onClick={() => dismissBanner(banner.id)}>
            <Icon path={mdiClose} size={14} label="Swipe away" />
          </button>
        </article>
      ))}
    </section>
  );
};
