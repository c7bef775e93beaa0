import { API_URL } from '../support/addresses';
import { captureConsolePage } from '../support/console';

function captureTestResult(name, path, url) {
  captureConsolePage(name, async ({ page, openPage }) => {
    await openPage(path);
    if (url) await page.locator('#url').fill(url);
    await page.locator('button[value="test"]').click();
    await page.locator('main .notice').waitFor();
    await page.waitForLoadState();
    await page.evaluate(() => scrollTo(0, 0));
  });
}

captureConsolePage('webcams', 'webcams/');
captureConsolePage('webcam-new', 'webcams/new');
captureTestResult('webcam-test', 'webcams/frimas');
captureTestResult('webcam-test-failed', 'webcams/frimas', `${API_URL}/dev/external/missing.jpg`);
captureConsolePage('stations', 'stations/');
captureTestResult('station-test', 'stations/col-boree');
captureConsolePage('feeds', 'feeds/');
captureTestResult('forecast-test', 'feeds/forecast');
captureTestResult('reports-test', 'feeds/reports');
