const FILL = { position: "absolute", inset: 0, width: "100%", height: "100%" };

export default function Photo({ uri, label = "", fit = "cover", onLoad }) {
  return (
    <img
      src={uri}
      alt={label}
      decoding="async"
      draggable={false}
      onLoad={onLoad}
      style={{ ...FILL, objectFit: fit }}
    />
  );
}
