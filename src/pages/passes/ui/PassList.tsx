import {MAX_RECENT_PASSES} from '@keychime/protocol';
import {millisecondsInMinute} from 'date-fns/constants';
import {View} from 'react-native';
import type {Pass} from '../../../entities/pass';
import {t} from '../../../shared/i18n';
import {useNow} from '../../../shared/lib';
import {SectionLabel} from '../../../shared/ui';
import {useAddToWallet} from '../model/useAddToWallet';
import {PassCard} from './PassCard';
import {PassRow} from './PassRow';

export function PassList({passes}: {passes: Pass[]}) {
  const now = useNow(millisecondsInMinute);
  const addToWallet = useAddToWallet();
  return (
    <>
      <SectionLabel>
        {t('passes.recent', {passCount: passes.length, maxPassCount: MAX_RECENT_PASSES})}
      </SectionLabel>
      <View role="list">
        {passes.map((pass, index) => {
          const PassItem = index === 0 ? PassCard : PassRow;
          return <PassItem key={pass.id} pass={pass} now={now} onAdd={() => addToWallet(pass)} />;
        })}
      </View>
    </>
  );
}
