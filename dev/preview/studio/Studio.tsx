import {QueryClientProvider} from '@tanstack/react-query';
import markUrl from '../../../assets/mark.svg';
import '../fonts.css';
import {AccountAndClock} from './AccountAndClock';
import './controls.css';
import {Faults} from './Faults';
import {Guide} from './Guide';
import {Handset} from './Handset';
import {Inbox} from './Inbox';
import {ListingForm} from './ListingForm';
import {PhoneSettings} from './PhoneSettings';
import {Shortcuts} from './Shortcuts';
import {queryClient} from './backend';
import './studio.css';

export const Studio = () => (
  <QueryClientProvider client={queryClient}>
    <main className="studio">
      <div className="column intro">
        <header className="brand">
          <img src={markUrl} alt="" />
          <div>
            <h1>Hayamimi</h1>
            <p>The real app, on simulated marketplaces</p>
          </div>
        </header>
        <Guide />
        <Shortcuts />
      </div>
      <Handset />
      <div className="column panel">
        <ListingForm />
        <AccountAndClock />
        <Faults />
        <PhoneSettings />
        <Inbox />
      </div>
    </main>
  </QueryClientProvider>
);
