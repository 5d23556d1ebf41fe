import { useReactQueryDevTools } from '@dev-plugins/react-query';
import { useQueryClient } from '@tanstack/react-query';
import { Fragment, type ReactNode, useState } from 'react';

import { Button } from '@/components/Button';
import { ChipGroup } from '@/components/ChipGroup';
import { Dialog } from '@/components/Dialog';
import { Icon } from '@/components/Icon';
import { PressableSurface } from '@/components/PressableSurface';
import { SectionLabel } from '@/components/SectionLabel';
import { createThemedStyles, radii } from '@/theme';

import { SWITCH_DEFINITIONS, SWITCH_NAMES } from './switchDefinitions';
import { updateSwitches, useSwitches } from './switches';
import { useSubscriptionSwitch } from '../fakes/switchedBilling';

/** A handle on the left edge that opens the switches of the fakes. */
export function DevelopmentPanel(): ReactNode {
  const styles = useStyles();
  const switches = useSwitches();
  const [isOpen, setIsOpen] = useState(false);
  useReactQueryDevTools(useQueryClient());
  useSubscriptionSwitch();

  if (!isOpen) {
    return (
      <PressableSurface
        aria-label="Development panel"
        onPress={() => setIsOpen(true)}
        style={styles.handle}
      >
        <Icon name="build" size={10} color="textSecondary" />
      </PressableSurface>
    );
  }
  return (
    <Dialog
      title="Development panel"
      message="Simulated conditions. A release has none of this."
      onDismiss={() => setIsOpen(false)}
    >
      {SWITCH_NAMES.map((name) => (
        <Fragment key={name}>
          <SectionLabel>{SWITCH_DEFINITIONS[name].label}</SectionLabel>
          <ChipGroup
            label={SWITCH_DEFINITIONS[name].label}
            options={SWITCH_DEFINITIONS[name].values.map((value) => ({ value, label: value }))}
            value={switches[name]}
            onChange={(value) => updateSwitches({ [name]: value })}
          />
        </Fragment>
      ))}
      <Button label="Close panel" onPress={() => setIsOpen(false)} />
    </Dialog>
  );
}

const useStyles = createThemedStyles((colors) => ({
  handle: {
    position: 'absolute',
    bottom: '22%',
    left: 0,
    width: 15,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.tint,
    borderTopRightRadius: radii.token,
    borderBottomRightRadius: radii.token,
  },
}));
