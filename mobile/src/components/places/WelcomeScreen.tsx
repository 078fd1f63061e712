import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { ClusterFace, OriginDot, PinFace } from '@/components/map/faces';
import { Button, Page, Text } from '@/design-system';
import { useNearMe } from '@/hooks/useDeviceOrigin';
import { originAt, setOrigin } from '@/store/originStore';
import { LocationProblem } from './LocationProblem';
import { PlaceSearch } from './PlaceSearch';

function ShowsAround() {
  const { width, height } = useWindowDimensions();
  const size = Math.min(340, width - 40, Math.max(200, height - 380));
  return (
    <View
      aria-hidden
      className="items-center justify-center self-center"
      style={{ width: size, height: size }}
    >
      <View className="absolute h-full w-full rounded-full border border-line" />
      <View className="absolute h-2/3 w-2/3 rounded-full border border-line bg-raised" />
      <View className="absolute h-1/3 w-1/3 rounded-full border border-line bg-chip" />
      <OriginDot />
      <View className="absolute left-[60%] top-[16%]">
        <PinFace count={1} isSoon isSelected />
      </View>
      <View className="absolute left-[8%] top-[9%]">
        <PinFace count={1} />
      </View>
      <View className="absolute left-[12%] top-[56%]">
        <ClusterFace count={12} />
      </View>
      <View className="absolute left-[74%] top-[76%]">
        <PinFace count={3} />
      </View>
    </View>
  );
}

/** Asks for the position, and turns into the city picker if that is refused or not wanted. */
export function WelcomeScreen() {
  const { locate, isLocating, problem } = useNearMe();
  const [wantsCity, setWantsCity] = useState(false);
  const [text, setText] = useState('');
  const locateButton = { label: 'Use my location', icon: 'navigation', isBusy: isLocating } as const;

  if (wantsCity || problem) {
    const locateAgain = () => {
      setWantsCity(true);
      locate();
    };
    return (
      <Page title="Choose a city" subtitle="You can change it whenever you travel.">
        <PlaceSearch
          finds="towns"
          text={text}
          onChangeText={setText}
          onPick={(town) => setOrigin(originAt(town))}
        >
          <View className="gap-3">
            {problem && <LocationProblem problem={problem} instead="Pick a city to see its shows." />}
            <Button {...locateButton} variant="quiet" size="compact" onPress={locateAgain} />
          </View>
        </PlaceSearch>
      </Page>
    );
  }

  const choices = (
    <>
      <Button {...locateButton} onPress={locate} />
      <Button label="Choose a city" variant="quiet" size="compact" onPress={() => setWantsCity(true)} />
    </>
  );
  return (
    <Page footer={choices}>
      <View className="grow justify-center">
        <ShowsAround />
      </View>
      <View className="gap-2">
        <Text variant="title">Who’s playing near you?</Text>
        <Text>
          Your location finds the shows around you. It is read only while the app is open, and no other user
          sees it.
        </Text>
      </View>
    </Page>
  );
}
