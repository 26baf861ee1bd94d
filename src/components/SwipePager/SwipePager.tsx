import { useLayoutEffect, useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withSequence, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { tokens } from '@/tokens';
import { styles } from './SwipePager.styles';

interface SwipePagerProps {
    pageIndex: number;
    pageCount: number;
    onChange: (pageIndex: number) => void;
    /** The content of the current page. */
    children: ReactNode;
}

const ACTIVATION_DISTANCE = 15;
const COMMIT_DISTANCE = 60;
/** A flick counts as the distance that it would cover in this time. */
const FLICK_PROJECTION_SECONDS = 0.1;
const EDGE_RESISTANCE = 0.2;
const ENTRY_OFFSET = 40;
const FADE = { duration: tokens.fadeDurationMs };
const IMMEDIATE = { duration: 0 };

export default function SwipePager({ pageIndex, pageCount, onChange, children }: SwipePagerProps) {
    const offset = useSharedValue(0);
    const opacity = useSharedValue(1);
    const previousIndex = useRef(pageIndex);

    useLayoutEffect(() => {
        const direction = Math.sign(pageIndex - previousIndex.current);
        previousIndex.current = pageIndex;
        if (direction !== 0) {
            offset.set(withSequence(withTiming(direction * ENTRY_OFFSET, IMMEDIATE), withTiming(0, FADE)));
            opacity.set(withSequence(withTiming(0.3, IMMEDIATE), withTiming(1, FADE)));
        }
    }, [pageIndex, offset, opacity]);

    const getTargetIndex = (distance: number) => {
        'worklet';
        return Math.min(pageCount - 1, Math.max(0, pageIndex - Math.sign(distance)));
    };

    const pan = Gesture.Pan()
        .withTestId('swipe-pager')
        .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
        .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
        .onUpdate(({ translationX }) => {
            offset.set(getTargetIndex(translationX) === pageIndex ? translationX * EDGE_RESISTANCE : translationX);
        })
        .onEnd(({ translationX, velocityX }, isCompleted) => {
            const distance = translationX + velocityX * FLICK_PROJECTION_SECONDS;
            offset.set(withTiming(0, FADE));
            if (isCompleted && distance * Math.sign(translationX) > COMMIT_DISTANCE) {
                scheduleOnRN(onChange, getTargetIndex(distance));
            }
        });

    const animatedStyle = useAnimatedStyle(() => ({
        opacity: opacity.get(),
        transform: [{ translateX: offset.get() }],
    }));

    return (
        <GestureDetector gesture={pan} touchAction='pan-y'>
            <View collapsable={false} style={styles.viewport}>
                <Animated.View style={[styles.page, animatedStyle]}>{children}</Animated.View>
            </View>
        </GestureDetector>
    );
}
