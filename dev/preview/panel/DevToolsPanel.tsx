import './panel.css';
import {useState} from 'react';
import {useWindowDimensions} from 'react-native';
import {CalendarSection} from './CalendarSection';
import type {SectionProps} from './controls';
import {DesktopSection} from './DesktopSection';
import {DeviceSection, EffectsSection, PermissionsSection} from './DeviceSection';
import {PassesSection} from './PassesSection';
import {TransferSection} from './TransferSection';

/** From this width the style sheets put the panel beside the phone. */
const SIDE_BY_SIDE_WIDTH = 900;

export function DevToolsPanel({preview}: SectionProps) {
  const isBesidePhone = useWindowDimensions().width >= SIDE_BY_SIDE_WIDTH;
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      {(isBesidePhone || isOpen) && (
        <div className="panel">
          <DeviceSection preview={preview} />
          <EffectsSection preview={preview} />
          <PermissionsSection preview={preview} />
          <CalendarSection preview={preview} />
          <DesktopSection preview={preview} />
          <PassesSection preview={preview} />
          <TransferSection preview={preview} />
        </div>
      )}
      {!isBesidePhone && (
        <button
          className="toggle"
          aria-label="Dev tools"
          aria-expanded={isOpen}
          onClick={() => setIsOpen(!isOpen)}>
          Dev
        </button>
      )}
    </>
  );
}
