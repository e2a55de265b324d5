:root {
  --page: #f5f5f5;
  --surface: #ffffff;
  --raised: #ffffff;
  --sunken: #fafafa;
  --field: #f0f1f3;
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
  --good: #256b29;
  --good-tint: #e8f5e9;
  --icon-warning: #fb8c00;
  --warning: #8a5200;
  --warning-tint: #fff4e0;
  --error: #c62828;
  --error-tint: #fdeeee;

  --card-shadow: 0 1px 2px rgb(0 0 0 / 6%), 0 2px 8px rgb(0 0 0 / 6%);
  --float-shadow: 0 0 0 1px rgb(0 0 0 / 6%), 0 10px 32px rgb(0 0 0 / 16%);
  --scrim: rgb(20 28 38 / 45%);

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
    --page: #121212;
    --surface: #1e1e1e;
    --raised: #2a2a2a;
    --sunken: #232323;
    --field: #2e2e2e;
    --hover: #26282b;
    --line: #3a3a3a;
    --faint-line: #2c2c2c;
    --control-line: #858585;

    --text: #ededed;
    --muted: #b0b0b0;
    --hint: #9e9e9e;

    --icon-accent: #42a5f5;
    --accent: #64b5f6;
    --accent-text: #90caf9;
    --accent-tint: #172c3f;
    --on-accent: #0b1d2c;
    --good: #8fd193;
    --good-tint: #1b3020;
    --warning: #ffc46b;
    --warning-tint: #382a12;
    --error: #ff9a94;
    --error-tint: #3c1e1e;

    --card-shadow: 0 0 0 1px #2c2c2c;
    --float-shadow: 0 0 0 1px #3f3f3f, 0 10px 32px rgb(0 0 0 / 55%);
    --scrim: rgb(0 0 0 / 65%);
  }
}
