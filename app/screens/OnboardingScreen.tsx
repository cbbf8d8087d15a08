import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../components/Button';
import {Pager} from '../components/onboarding/Pager';
import {PagerDots} from '../components/onboarding/PagerDots';
import {
  DisclaimerSlide,
  PlacementSlide,
  SpeakingSlide,
} from '../components/onboarding/Slides';
import {Page} from '../components/Page';
import {useSave} from '../hooks/useSave';
import {completeOnboarding} from '../redux/thunks/settings';

const SLIDES = [PlacementSlide, SpeakingSlide, DisclaimerSlide];

export function OnboardingScreen() {
  const {t} = useTranslation();
  const save = useSave();
  const [index, setIndex] = useState(0);
  const [isCompleting, setIsCompleting] = useState(false);
  const isLastSlide = index === SLIDES.length - 1;

  function acceptDisclaimer() {
    setIsCompleting(true);
    save(completeOnboarding());
  }

  return (
    <Page
      footer={
        <>
          <PagerDots index={index} pageCount={SLIDES.length} />
          <Button
            label={t(isLastSlide ? 'onboarding.accept' : 'onboarding.next')}
            isLoading={isCompleting}
            onPress={isLastSlide ? acceptDisclaimer : () => setIndex(index + 1)}
          />
        </>
      }>
      <Pager index={index} onIndexChange={setIndex}>
        {SLIDES.map((Slide, slideIndex) => (
          <Slide key={slideIndex} />
        ))}
      </Pager>
    </Page>
  );
}
