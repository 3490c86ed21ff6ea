import Share from 'lucide-react-native/icons/share';
import { useState, type ReactNode } from 'react';
import { IconButton } from '../../shared/ui/IconButton';
import { ShareSheet } from '../sharing/ShareSheet';

type ShareTextButtonProps = { label: string; buildText: () => string };

export const ShareTextButton = ({
  label,
  buildText,
}: ShareTextButtonProps): ReactNode => {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton icon={Share} label={label} onPress={() => setIsOpen(true)} />
      <ShareSheet
        isOpen={isOpen}
        hasDetails={false}
        buildText={buildText}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
};
