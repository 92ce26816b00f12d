import type { CallView } from '@errand/contract';
import { t } from '@errand/messages';
import { type ReactNode, useEffect, useState } from 'react';
import { Keyboard, Modal, Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { openCall } from '@/components/openCall';
import { useCallIntent } from '@/data/callIntent';
import { forgetLiveCall, useIncomingCall } from '@/data/calls';
import { useTask } from '@/data/tasks';
import { useCommand } from '@/data/useCommand';
import { hideAppFromReaders, ring } from '@/device';
import { Row, space, Text } from '@/ui';
import { CallControl } from './CallControl';
import { CallStage, Portrait } from './CallStage';

/** iOS presents one modal at a time, and the call must also ring over an open dialog. */
function OverEverything({ onBack, children }: { onBack(): void; children: ReactNode }): ReactNode {
  if (Platform.OS === 'ios')
    return <FullWindowOverlay unstable_accessibilityContainerViewIsModal>{children}</FullWindowOverlay>;
  return (
    <Modal statusBarTranslucent navigationBarTranslucent aria-label={t('call.incoming')} onRequestClose={onBack}>
      {children}
    </Modal>
  );
}

function Ringing({ call: { taskId, meetingRef }, onHandled }: { call: CallView; onHandled(): void }): ReactNode {
  const task = useTask(taskId).data;
  const end = useCommand('endCall');
  useEffect(hideAppFromReaders, []);
  useEffect(() => {
    Keyboard.dismiss();
    return ring();
  }, []);

  function answer(): void {
    onHandled();
    openCall({ taskId, meetingRef });
  }

  /** The ringing stops whether or not the server hears of it: the call then counts as missed. */
  function decline(): void {
    end.mutate({ meetingRef, how: 'decline' });
    onHandled();
  }

  return (
    <OverEverything onBack={decline}>
      <CallStage>
        <Portrait task={task}>
          <Text align="center">{t('call.incoming')}</Text>
          {task ? (
            <Text variant="secondary" color="muted" align="center">
              {t('call.about', { category: t(`category.${task.category}`), locality: task.locality })}
            </Text>
          ) : null}
        </Portrait>
        <Row align="flex-start" style={{ paddingBottom: space.xxl }}>
          <CallControl isLarge icon="phone-off" look="end" caption={t('call.decline')} onPress={decline} />
          <CallControl isLarge icon="video" look="answer" caption={t('call.answer')} onPress={answer} />
        </Row>
      </CallStage>
    </OverEverything>
  );
}

/** Rings over whatever screen is open, except during another call. Mounted once, for a signed-in account. */
export function IncomingCall(): ReactNode {
  const call = useIncomingCall();
  const isInCall = useCallIntent((state) => state.liveTaskId !== null);
  // The server goes on listing a call as ringing until it has heard the answer.
  const [handledRef, setHandledRef] = useState<string | null>(null);
  if (!call || isInCall || call.meetingRef === handledRef) return null;
  const onHandled = (): void => {
    setHandledRef(call.meetingRef);
    forgetLiveCall(call.meetingRef);
  };
  return <Ringing key={call.meetingRef} call={call} onHandled={onHandled} />;
}
