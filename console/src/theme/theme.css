:root {
  --page: #f5f5f5;
  --surface: #ffffff;
  --raised: #ffffff;
  --sunken: #fafafa;
  --field: #f0f0f0;
  --knob: #ffffff;
  --hover: #f5f7fa;
  --line: #e0e0e0;
  --faint-line: #eeeeee;
  --control-line: #8c8c8c;

  --text: #333333;
  --muted: #666666;
  --hint: #6d6d6d;

  --icon-accent: #2196f3;
  --accent: #1976d2;
  --accent-text: #1565c0;
  --accent-tint: #eaf4fd;
  --on-accent: #ffffff;
  --good: #256e2a;
  --good-tint: #e8f5e9;
  --icon-warning: #fb8c00;
  --warning: #8a4b00;
  --warning-tint: #fff4e0;
  --error: #c62828;
  --error-tint: #fdeeee;
  --inverse: #2b3038;
  --on-inverse: #ffffff;
  --inverse-accent: #90caf9;

  --card-shadow: 0 1px 2px rgb(0 0 0 / 6%), 0 2px 8px rgb(0 0 0 / 6%);
  --float-shadow: 0 0 0 1px rgb(0 0 0 / 6%), 0 10px 32px rgb(0 0 0 / 16%);
  --scrim: rgb(20 28 38 / 45%);

  --page-margin: clamp(16px, 2.5vw - 16px, 32px);
  --card-radius: 12px;
  --control-radius: 8px;
  --control-height: 40px;

  --size-caption: 12px;
  --size-body: 14px;
  --size-lead: 16px;
  --size-heading: 18px;
  --size-title: 24px;
}

@media (prefers-color-scheme: dark) {
  :root {
    --page: #121417;
    --surface: #1e2126;
    --raised: #2a2e35;
    --sunken: #22262c;
    --field: #2a2e35;
    --knob: #434952;
    --hover: #24282f;
    --line: #363b43;
    --faint-line: #2a2e35;
    --control-line: #757d88;

    --text: #eceef1;
    --muted: #a9b0ba;
    --hint: #979faa;

    --icon-accent: #64b5f6;
    --accent: #64b5f6;
    --accent-text: #90caf9;
    --accent-tint: #17324a;
    --on-accent: #06213a;
    --good: #81c784;
    --good-tint: #1c3320;
    --warning: #ffcc80;
    --warning-tint: #3b2c14;
    --error: #ff8a80;
    --error-tint: #42201f;
    --inverse: #eceef1;
    --on-inverse: #1e2126;
    --inverse-accent: #0d5ab0;

    --card-shadow: 0 0 0 1px #2a2e35;
    --float-shadow: 0 0 0 1px #434952, 0 10px 32px rgb(0 0 0 / 55%);
    --scrim: rgb(0 0 0 / 65%);
  }
}
