/** The environment variables that Babel writes into a phone bundle. */
const BUILD_SETTINGS = ['HAYAMIMI_API_URL', 'HAYAMIMI_DEV_URL', 'GOOGLE_IOS_CLIENT_ID'];

function checkReleaseSettings({HAYAMIMI_API_URL = ''}) {
  if (!/^https:\/\/[a-z\d.-]+(:\d+)?$/i.test(HAYAMIMI_API_URL)) {
    throw new Error(
      `A release bundle needs HAYAMIMI_API_URL as https://host, with no path. It is "${HAYAMIMI_API_URL}".`,
    );
  }
}

module.exports = {BUILD_SETTINGS, checkReleaseSettings};
