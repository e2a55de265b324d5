export const Studio = () => <iframe title="Phone" src="/" width={390} height={844} />;
