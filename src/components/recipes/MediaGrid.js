import { useTheme } from "react-native-paper";
import { useServices } from "../../context/ServicesContext.js";
import { useImageUri } from "../../hooks/useImageUri.js";
import { useWords } from "../../hooks/useWords.js";
import { themedStyles } from "../../theme.js";
import Touchable from "../controls/Touchable.js";
import Icon from "../Icon.js";
import Stack from "../layout/Stack.js";

function Thumbnail({ entry: { kind, fileId }, number, onPress }) {
  const { t } = useWords();
  const { colors } = useTheme();
  const styles = useStyles();
  const { Photo } = useServices().views;
  const isVideo = kind === "video";
  const uri = useImageUri(isVideo ? null : fileId);
  return (
    <Touchable
      aria-label={t(`mediaKinds.${kind}`, { number })}
      onPress={onPress}
      style={[styles.thumbnail, isVideo && styles.video]}
    >
      {isVideo && <Icon name="play-circle" color={colors.onPrimary} scale={2} />}
      {!isVideo &&
        (uri ? <Photo uri={uri} /> : <Icon name="image" color={colors.outline} scale={2} />)}
    </Touchable>
  );
}

export default function MediaGrid({ media, onOpen }) {
  return (
    <Stack wrap>
      {media.map((entry, index) => (
        <Thumbnail
          key={entry.fileId}
          entry={entry}
          number={index + 1}
          onPress={() => onOpen(index)}
        />
      ))}
    </Stack>
  );
}

const useStyles = themedStyles(({ colors, sizes, isTablet }) => ({
  thumbnail: {
    width: isTablet ? 190 : "48.5%",
    aspectRatio: 1,
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: sizes.radius,
    backgroundColor: colors.surface,
  },
  video: { backgroundColor: colors.onSurface },
}));
