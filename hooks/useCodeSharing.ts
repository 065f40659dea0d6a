import { useToast } from '@/contexts/ToastContext';
import { canShareText, copyText, shareText } from '@/services/textSharing';

interface CodeSharing {
  copyCode: () => void;
  /** Undefined when the platform has no share sheet. */
  shareCode?: () => void;
}

export function useCodeSharing(bandName: string, code: string): CodeSharing {
  const showToast = useToast();

  async function copyCode(): Promise<void> {
    const isCopied = await copyText(code);
    showToast({
      message: isCopied ? 'Recovery code copied' : 'Could not copy. Write the code down instead.',
    });
  }

  async function shareCode(): Promise<void> {
    const didOpen = await shareText(`Footlines recovery code for ${bandName}:\n${code}`);
    if (!didOpen) showToast({ message: 'Could not share. Copy the code instead.' });
  }

  return { copyCode, shareCode: canShareText ? shareCode : undefined };
}
