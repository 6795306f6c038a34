const BookingSummary = () => null;

export default BookingSummary;
