import { Button, Card, PageContent, PageFooter, showToast, Text } from '@chalkmark/ui';
import Download from 'lucide-react-native/icons/download';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ScreenFrame } from '@/components/ScreenFrame';
import { useExclusiveTask } from '@/components/useExclusiveTask';
import { useFormatters } from '@/formatting/FormattersContext';
import type { ScreenProps } from '@/routes';
import type { ImageRequest } from '@/services/images';
import { useToday } from '@/stores/clockHooks';
import { useServices } from '@/stores/StoresContext';

import { ShareCard } from './ShareCard';

export function SharePreviewScreen({ route }: ScreenProps<'SharePreview'>): ReactNode {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const { images, system } = useServices();
  const today = useToday();
  const { isRunning, runTask } = useExclusiveTask(t('share.failed'));
  const [view, setView] = useState<View | null>(null);
  const [isDenied, setIsDenied] = useState(false);
  const { date } = route.params;

  function runImageTask(task: (request: ImageRequest) => Promise<void>): void {
    if (view) runTask(() => task({ view, fileName: `chalkmark-${date}.png` }));
  }

  async function saveImage(request: ImageRequest): Promise<void> {
    const result = await images.saveImage(request);
    setIsDenied(result === 'denied');
    if (result === 'saved') showToast(t('share.saved'));
  }

  return (
    <ScreenFrame title={t('common.share')} caption={formatDay(date, 'weekdayDayMonth', today)}>
      <PageContent tabIndex={0} className="justify-center">
        <View className="-mx-5 items-center">
          {/* Opaque and padded, because a transparent corner turns black in some apps. */}
          <View
            ref={setView}
            testID="share-card"
            collapsable={false}
            className="w-full max-w-108 bg-page p-5"
          >
            <ShareCard date={date} />
          </View>
        </View>
      </PageContent>
      <PageFooter>
        {isDenied && (
          <Card className="gap-3 p-4">
            <Text role="alert">{t('share.denied')}</Text>
            <Button
              label={t('common.openSettings')}
              variant="onCard"
              onPress={() => void system.openAppSettings()}
            />
          </Card>
        )}
        <Button
          label={t('share.saveImage')}
          icon={Download}
          variant="onPage"
          disabled={isRunning}
          onPress={() => runImageTask(saveImage)}
        />
        <Button
          label={t('common.share')}
          icon={Share}
          isLarge
          disabled={isRunning}
          onPress={() => runImageTask(images.shareImage)}
        />
      </PageFooter>
    </ScreenFrame>
  );
}
