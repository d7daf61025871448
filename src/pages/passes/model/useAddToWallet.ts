import {useState} from 'react';
import {updatePasses, type Pass} from '../../../entities/pass';
import {t} from '../../../shared/i18n';
import {useAppDispatch} from '../../../shared/lib';
import {useServices} from '../../../shared/services';
import {useErrorReporting, useSnackbar} from '../../../shared/ui';

/** Returns a function that gives the stored file of a pass to the wallet and reports the result. */
export function useAddToWallet() {
  const dispatch = useAppDispatch();
  const {blobStorage, wallet} = useServices();
  const runOperation = useErrorReporting();
  const showMessage = useSnackbar();
  const [isWalletOpen, setIsWalletOpen] = useState(false);

  async function openWallet(pass: Pass) {
    const result = await wallet.addPass(await blobStorage.readBlob(pass.fileRef));
    if (result === 'added' || result === 'opened') {
      await runOperation(() => dispatch(updatePasses([pass], {walletStatus: result})));
    } else if (result !== 'cancelled') {
      showMessage({text: t(`passes.wallet.failures.${result}`), isError: true});
    }
  }

  return async function addToWallet(pass: Pass) {
    // iOS presents one wallet sheet at a time.
    if (!isWalletOpen) {
      setIsWalletOpen(true);
      await runOperation(() => openWallet(pass), t('passes.wallet.failures.other'));
      setIsWalletOpen(false);
    }
  };
}
