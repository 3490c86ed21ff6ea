import Share from 'lucide-react-native/icons/share';
import { useState, type ReactNode } from 'react';
import { IconButton } from '../../shared/ui/IconButton';
import { ShareSheet, type ShareTextProps } from './ShareSheet';

type ShareTextButtonProps = ShareTextProps & { label: string };

export const ShareTextButton = ({
  label,
  ...textProps
}: ShareTextButtonProps): ReactNode => {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <IconButton icon={Share} label={label} onPress={() => setIsOpen(true)} />
      <ShareSheet
        {...textProps}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
};
