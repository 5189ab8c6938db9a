import { screen } from '@testing-library/react-native';
import { emitEvent, type FakeServices, renderApp } from '@/__tests__/support/render-app';
import { freeSection } from '@/__tests__/support/sample-content';
import { pressButton } from '@/__tests__/support/screen';
import { createSettings } from '@/__tests__/support/stored-data';
import { t } from '@/locales/i18n';
import { joinLabels } from '@/locales/labels';

describe('10. a section downloaded on cellular with Wi-Fi only', () => {
  let services: FakeServices;

  beforeEach(async () => {
    services = await renderApp({ storedData: { settings: createSettings({ wifiOnly: true }) } });
    await emitEvent(() => services.connection.replaceState('cellular'));
    await pressButton(t('downloads.title'));
    await pressButton(joinLabels(t('downloads.downloadSection'), freeSection.title));
  });

  test('shows each file as waiting for Wi-Fi', () => {
    const notes = screen.getAllByText(t('downloads.status.waitingForWifi'));

    expect(notes).toHaveLength(freeSection.poemIds.length);
    expect(services.audioFiles.listRunningTransfers()).toEqual([]);
  });

  test('starts once Wi-Fi connects', async () => {
    await emitEvent(() => services.connection.replaceState('wifi'));

    expect(services.audioFiles.listRunningTransfers()).toHaveLength(2);
    expect(screen.queryByText(t('downloads.status.waitingForWifi'))).toBeNull();
  });
});
